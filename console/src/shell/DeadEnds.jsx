import { Link } from 'react-router';
import PageTitle from '../components/PageTitle.jsx';

export const UnknownPage = () => (
  <>
    <PageTitle>No such page</PageTitle>
    <Link to="/">Go to the queue</Link>
  </>
);

export const BrokenPage = () => (
  <main className="page stack">
    <PageTitle>This page could not be shown</PageTitle>
    <a href={import.meta.env.BASE_URL}>Load the console again</a>
  </main>
);
