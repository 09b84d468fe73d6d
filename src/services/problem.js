/** Something the user should be told. `code` names the message, and `field` the input at fault. */
export class Problem extends Error {
  constructor(code, { field, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.field = field;
  }
}

/** For `.catch`: reports any foreign error under one code, so that its text is never shown. */
export const rethrowAs = (code) => (cause) => {
  throw cause instanceof Problem ? cause : new Problem(code, { cause });
};
