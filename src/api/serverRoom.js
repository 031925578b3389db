import { socketAddress } from './transport.js';

/** The room of ports/room.js, over our server's socket. */
export const serverRoom = {
  connect: (roomId, { onOpen, onFrame, onClose }) => {
    const socket = new WebSocket(socketAddress(`/rooms/${roomId}`));
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => onFrame(JSON.parse(data));
    socket.onclose = onClose;
    return {
      send: frame => socket.send(JSON.stringify(frame)),
      close: () => {
        Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
        socket.close();
      },
    };
  },
};
