import { markDifference } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { Text as Run } from 'react-native';
import { forwardArrow } from '../../i18n/format';
import { Wrap } from '../../styles/layout';
import { colors } from '../../styles/theme';
import Text from '../Text';

const layout = { maxWidth: '100%', justifyContent: 'flex-end', columnGap: 6, rowGap: 0 };
const struck = { textDecorationLine: 'line-through' };
const marked = {
  backgroundColor: colors.marked,
  color: colors.text,
  textDecorationLine: 'underline',
};

const spell = (runs) =>
  runs.map(({ text, changed }, index) => (
    <Run key={index} testID={changed ? 'changed-characters' : undefined} style={changed && marked}>
      {text}
    </Run>
  ));

/** With `spelt`, the changed characters are marked, in a font where 0 and O differ. */
export default function Difference({ before, after, spelt }) {
  const { t } = useTranslation();
  const runs = spelt && markDifference(before, after);
  const look = spelt ? { variant: 'code', direction: 'ltr' } : { variant: 'value', align: 'end' };
  return (
    <Wrap accessible role="img" aria-label={t('changes.fromTo', { before, after })} style={layout}>
      <Text {...look} color={colors.muted} style={!spelt && struck}>
        {runs ? spell(runs.before) : before}
      </Text>
      <Text variant="value" language="en">
        {forwardArrow()}
      </Text>
      <Text {...look}>{runs ? spell(runs.after) : after}</Text>
    </Wrap>
  );
}
