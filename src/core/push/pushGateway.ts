export type PushGateway = {
  registerToken: () => Promise<null>;
  onReceive: (handler: () => void) => () => void;
};
