import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createHashRouter, RouterProvider } from 'react-router';
import { queryClient } from './api/queries.js';
import ApplicationPage from './application/ApplicationPage.jsx';
import PaymentsPage from './payments/PaymentsPage.jsx';
import ProblemsPage from './problems/ProblemsPage.jsx';
import QueuePage from './queue/QueuePage.jsx';
import Session from './session/Session.jsx';
import { forgetExpired } from './session/stored.js';
import { BrokenPage, UnknownPage } from './shell/DeadEnds.jsx';
import Shell from './shell/Shell.jsx';
import SupportPage from './support/SupportPage.jsx';
import './styles/index.css';

// Addresses live after the #, so a search for a passport number stays out of access logs.
const router = createHashRouter([
  {
    element: <Shell />,
    errorElement: <BrokenPage />,
    children: [
      { index: true, element: <QueuePage /> },
      { path: 'applications/:id', element: <ApplicationPage /> },
      { path: 'support/:id?', element: <SupportPage /> },
      { path: 'payments', element: <PaymentsPage /> },
      { path: 'problems', element: <ProblemsPage /> },
      { path: '*', element: <UnknownPage /> },
    ],
  },
]);

forgetExpired();

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <Session>
      <RouterProvider router={router} />
    </Session>
  </QueryClientProvider>,
);
