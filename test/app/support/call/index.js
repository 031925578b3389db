import { createMemoryRoom } from '../../../../dev/standIns/memoryRoom.js';
import { createFakeMedia } from './fakeMedia.js';

export const callPorts = () => ({ room: createMemoryRoom().client, media: createFakeMedia() });
