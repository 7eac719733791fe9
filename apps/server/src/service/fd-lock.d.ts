declare module 'fd-lock' {
  export default class FileLock {
    constructor(descriptor: number);
    ready(): Promise<void>;
    close(): Promise<void>;
  }
}
