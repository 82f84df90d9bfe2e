import { AMBIGUOUS_LETTERS, cleanName, findAmbiguousLetter } from '@arrival-card/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Wrap } from '../../styles/layout';
import { Chip } from './ChipsField';
import TextField from './TextField';

/** Shows the spelling that will be filed, and asks where a passport could have either of two. */
function NameField(props) {
  const { t } = useTranslation();
  const typed = props.value ?? '';
  const filed = cleanName(typed);
  const letter = findAmbiguousLetter(filed);
  const hint = filed && filed !== typed ? t('traveller.filedAs', { name: filed }) : undefined;
  return (
    <TextField
      {...props}
      autoCapitalize="characters"
      autoComplete="off"
      hint={hint}
      urgent={Boolean(letter)}
    >
      {letter && (
        <Wrap $gap="sm">
          {AMBIGUOUS_LETTERS[letter].map((spelling) => {
            const name = filed.replaceAll(letter, spelling);
            return (
              <Chip
                key={spelling}
                label={name}
                onPress={() => props.onSet({ [props.name]: name })}
              />
            );
          })}
        </Wrap>
      )}
    </TextField>
  );
}

export default memo(NameField);
