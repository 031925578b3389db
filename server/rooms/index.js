import { closeOverdueRooms } from './closeRoom.js';
import { roomSocket } from './roomSocket.js';
import { routes } from './routes.js';

export default { routes, sockets: [roomSocket], sweeps: [closeOverdueRooms] };
