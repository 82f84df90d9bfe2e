import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import { Column, Spread } from '../../styles/layout';
import { colors, space } from '../../styles/theme';
import { TextButton } from '../Button';
import { RevealContext } from '../Scroller';
import Text from '../Text';

// Keeps the 44-point target without making the label's line taller.
const overhang = { marginVertical: -13, flexShrink: 1, maxWidth: '100%' };
const wrapped = { rowGap: space.sm };

export function useFieldLabel({ name, label, optional }) {
  const { t } = useTranslation();
  const text = label ?? t(`fields.${name}`);
  return optional ? t('common.optional', { label: text }) : text;
}

/** A control's label, its "Changed" mark, and its error or else its hint. */
export default function Field({ name, label, hint, error, attempts, onReset, children }) {
  const { t } = useTranslation();
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  const seenAttempts = useRef(0);
  useAnnouncement(error && `${label}. ${error}`);
  useEffect(() => {
    if (error && attempts > seenAttempts.current) reveal(view.current);
    seenAttempts.current = attempts;
  }, [attempts, error, reveal]);
  return (
    <Column ref={view} $gap="sm">
      {label && (
        <Spread style={wrapped}>
          <Text variant="label">{label}</Text>
          {onReset && (
            <TextButton
              style={overhang}
              label={t('changes.reset')}
              name={t('changes.resetItem', { item: label })}
              onPress={() => onReset(name)}
            />
          )}
        </Spread>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="small" color={colors.errorText}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
}
