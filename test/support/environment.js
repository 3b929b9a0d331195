const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const { startServerProcess } = require('./serverProcess');

/** Adds a project's `timeZone`, or with `hasServer` a server process and Node's real networking. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.options = config.projectConfig.testEnvironmentOptions;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.options.timeZone ?? 'UTC';
    if (!this.options.hasServer) return;

    this.server = await startServerProcess();
    this.global.testServer = this.server;
    this.global.nodeGlobals = {
      fetch,
      Request,
      Response,
      Headers,
      AbortController,
      AbortSignal,
      TextDecoder,
      TextDecoderStream,
      TransformStream,
      ReadableStream,
    };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
