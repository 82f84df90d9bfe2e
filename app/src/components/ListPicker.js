import { useState } from 'react';
import { filterOptions } from '../i18n/search';
import Picker from './Picker';

/** A Picker over options that the phone already has. */
export default function ListPicker({ getOptions, ...props }) {
  const [options] = useState(getOptions);
  const [query, setQuery] = useState('');
  return (
    <Picker query={query} onQuery={setQuery} options={filterOptions(options, query)} {...props} />
  );
}
