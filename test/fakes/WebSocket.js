/** Returns a WebSocket class whose `instances` a test opens, feeds and closes. */
export default function createFakeWebSocketClass() {
  return class FakeWebSocket {
    static instances = [];

    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      FakeWebSocket.instances.push(this);
    }

    send(message) {
      this.sentMessages.push(message);
    }

    close() {
      this.isClosed = true;
      this.onclose?.({});
    }
  };
}
