import { Link } from 'react-router';

/** `columns` maps each heading to the function that draws its cell. */
export default function Table({ label, columns, rows, idField = 'id' }) {
  const entries = Object.entries(columns);
  return (
    <div className="table-frame">
      <table aria-label={label}>
        <thead>
          <tr>
            {entries.map(([heading]) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row[idField]}>
              {entries.map(([heading, draw]) => (
                <td key={heading}>{draw(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export const ReferenceLink = ({ id, reference }) => (
  <Link className="reference exact" translate="no" to={`/applications/${id}`}>
    {reference}
  </Link>
);
