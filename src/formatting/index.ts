export * from './calendar';
export * from './dates';
export * from './localeSettings';
export * from './quantities';
export * from './text';
export * from './times';
