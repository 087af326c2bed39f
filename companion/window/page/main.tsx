import { createRoot } from 'react-dom/client';
import { Client } from './Client';
import Window from './Window';
import './styles/index.css';

// The token leaves the address bar. Unlike a cookie, this storage is closed to other local ports.
if (location.hash) sessionStorage.setItem('token', location.hash.slice(1));
history.replaceState(null, '', '/');

const client = new Client(sessionStorage.getItem('token') ?? '');
void client.follow();
createRoot(document.getElementById('root')!).render(<Window client={client} />);
