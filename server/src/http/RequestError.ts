import { ERROR_CATALOG, type ErrorCode } from '../locales/errors/index.js';
import { type Language, renderTemplate, type TemplateParameters } from '../locales/language.js';

type Options = {
  /** Values for the placeholders of the catalog message. */
  parameters?: TemplateParameters;
  /** The request field that caused the error; the app shows the message beside it. */
  field?: string;
  retryAfterSeconds?: number;
};

/** A refusal that the client receives, with the status and message of `code` in the error catalog. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly options: Options = {},
  ) {
    super(`Request refused: code=${code}`);
  }

  getLocalizedMessage(language: Language, extraParameters: TemplateParameters = {}): string {
    return renderTemplate(ERROR_CATALOG[this.code][language], {
      ...extraParameters,
      ...this.options.parameters,
    });
  }
}
