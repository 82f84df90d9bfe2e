import { useMutation } from '@tanstack/react-query';
import { Download, Upload } from 'lucide-react';
import { useId, useState } from 'react';
import { API_ROOT, upload } from '../api/client.js';
import { useApplicationAction } from '../api/queries.js';
import Button from '../components/Button.jsx';
import Field from '../components/Field.jsx';
import { ErrorNotice } from '../components/Notice.jsx';
import { useOperator } from '../session/operator.js';
import CardPreview from './CardPreview.jsx';

const SAMPLE_FILE = /^SAMPLE-([A-Z0-9]+)/;

export default function CardUpload({ application, travellerId, refusal, onUploaded }) {
  const { testGateway } = useOperator();
  const [cardNumber, setCardNumber] = useState('');
  const [chosenCode, setChosenCode] = useState(null);
  const preview = useMutation({ mutationFn: (file) => upload('/card-previews', { file }) });
  const save = useApplicationAction(application.id, 'cards', upload);
  const causeId = useId();

  const file = preview.variables;
  const codes = preview.data?.codes ?? [];
  const qrPayload = codes.length === 1 ? codes[0].text : chosenCode;
  const numberError = save.error?.fields?.cardNumber?.message;
  const isForGuard = save.error?.code === 'stale_revision';
  const isWorthRetrying = preview.error?.status === 401 || preview.error?.status >= 429;
  const lack =
    refusal ||
    (!preview.data && 'Choose the card’s file.') ||
    (!qrPayload && 'Choose a QR code.') ||
    (!cardNumber.trim() && 'Enter the card number.');

  function chooseFile({ target }) {
    const [chosen] = target.files;
    setChosenCode(null);
    save.reset();
    if (!chosen) return preview.reset();
    preview.mutate(chosen);
    const sampleNumber = testGateway && SAMPLE_FILE.exec(chosen.name)?.[1];
    if (sampleNumber) setCardNumber(sampleNumber);
  }

  function submit(event) {
    event.preventDefault();
    const { revision } = application;
    // The server's answer unmounts this form, so the follow-up cannot be a callback of `mutate`.
    save
      .mutateAsync({ revision, travellerId, cardNumber, qrPayload, file })
      .then(onUploaded, () => {});
  }

  return (
    <form className="stack" onSubmit={submit}>
      <Field
        label="Card file"
        type="file"
        accept="application/pdf,image/png,image/jpeg"
        hint="The PDF from the government site, or a PNG or JPEG of it."
        onChange={chooseFile}
      />
      {testGateway && (
        <a className="row tight small" href={`${API_ROOT}/sample-card`} download>
          <Download /> Download a SAMPLE card to try this
        </a>
      )}
      {preview.isPending && (
        <div className="loading" role="status">
          Reading the file…
        </div>
      )}
      <ErrorNotice
        error={preview.error}
        action={isWorthRetrying && <Button onClick={() => preview.mutate(file)}>Try again</Button>}
      />
      {preview.data && (
        <CardPreview preview={preview.data} qrPayload={qrPayload} onChoose={setChosenCode} />
      )}
      <Field
        label="Card number"
        className="exact"
        translate="no"
        autoComplete="off"
        spellCheck={false}
        value={cardNumber}
        error={numberError}
        onChange={(event) => setCardNumber(event.target.value)}
      />
      {!numberError && !isForGuard && <ErrorNotice error={save.error} />}
      <div className="action">
        <Button
          type="submit"
          kind="primary"
          icon={Upload}
          busy={save.isPending}
          disabled={lack}
          aria-describedby={causeId}
        >
          Upload card
        </Button>
        <span id={causeId} className="muted small">
          {lack}
        </span>
      </div>
    </form>
  );
}
