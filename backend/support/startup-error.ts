/** A reason why a command cannot go on. The operator sees its message as one line, without a stack. */
export class StartupError extends Error {}
