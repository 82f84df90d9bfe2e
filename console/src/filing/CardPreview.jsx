import { useId, useState } from 'react';
import Button from '../components/Button.jsx';
import Dialog from '../components/Dialog.jsx';
import Exact from '../components/Exact.jsx';

export default function CardPreview({ preview: { pages, codes }, qrPayload, onChoose }) {
  const [enlarged, setEnlarged] = useState(null);
  const group = useId();
  return (
    <>
      <div className="pages">
        {pages.map((image, index) => (
          <button key={index} type="button" onClick={() => setEnlarged(index)}>
            <img src={image} alt={`Enlarge page ${index + 1}`} />
          </button>
        ))}
      </div>
      <fieldset className="stack tight">
        <legend>
          {codes.length > 1
            ? `This file has ${codes.length} QR codes. Choose this traveller’s card.`
            : 'QR code'}
        </legend>
        {codes.map(({ text, page, image }) => (
          <label key={`${page}-${text}`} className="choice qr-choice">
            <input
              type="radio"
              name={group}
              value={text}
              checked={text === qrPayload}
              onChange={() => onChoose(text)}
            />
            <img src={image} alt="" />
            <span className="grow small">
              <span className="muted">Page {page}</span> <Exact>{text}</Exact>
            </span>
          </label>
        ))}
      </fieldset>
      {enlarged !== null && (
        <Dialog title={`Page ${enlarged + 1}`} wide onClose={() => setEnlarged(null)}>
          <div className="row">
            <Button onClick={() => setEnlarged(null)}>Close</Button>
          </div>
          <img src={pages[enlarged]} alt={`Page ${enlarged + 1} of the chosen file`} />
        </Dialog>
      )}
    </>
  );
}
