import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Panel } from '../panel/Panel';
import './desk.css';
import { FramedPhone } from './FramedPhone';

createRoot(document.getElementById('desk')!).render(
  <QueryClientProvider client={new QueryClient()}>
    <FramedPhone />
    <Panel />
  </QueryClientProvider>,
);
