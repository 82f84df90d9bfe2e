import { fullName } from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import {
  printCard,
  saveCardToFiles,
  saveCardToGallery,
  shareCard,
} from '../../services/cardActions';

const ACTIONS = [
  { name: 'share', icon: 'share', act: shareCard },
  { name: 'print', icon: 'print', act: printCard },
  { name: 'saveToFiles', icon: 'folder-open', act: saveCardToFiles, confirms: true },
  { name: 'saveToGallery', icon: 'photo-library', act: saveCardToGallery, confirms: true },
];
const TONES = { done: 'success', denied: 'warning', failed: 'error' };

export default function CardActions({ card, disabled }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const fileName = `arrival-card-${fullName(card.filed)}-${card.cardNumber}`.replaceAll(' ', '-');

  async function run({ act, confirms }) {
    const outcome = await act(card, fileName).catch(() => 'failed');
    setResult(outcome === 'done' && !confirms ? null : outcome);
  }

  return (
    <>
      <ButtonRow>
        {ACTIONS.map((action) => (
          <Button
            key={action.name}
            kind="glass"
            icon={action.icon}
            label={t(`cards.${action.name}`)}
            disabled={disabled}
            onPress={() => run(action)}
          />
        ))}
      </ButtonRow>
      {TONES[result] && <Notice tone={TONES[result]} text={t(`cards.results.${result}`)} />}
    </>
  );
}
