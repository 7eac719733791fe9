export const MAX_LIVE_TAGS = 10;
export const MAX_TAG_NAME_LENGTH = 30;

export const MIN_DAILY_LIMIT_CENTS = 100;
export const MAX_DAILY_LIMIT_CENTS = 50_000;
export const MIN_TOPUP_CENTS = 1_000;
export const MAX_TOPUP_CENTS = 100_000;
export const MAX_PURCHASE_CENTS = 100_000_000;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const PIN_TRIES = 3;
export const PIN_LOCK_MINUTES = 30;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const DEFAULT_PAGE_ROWS = 50;
export const MAX_PAGE_ROWS = 100;
export const MAX_JSON_BYTES = 16 * 1024;
export const MAX_STOCK_FILE_BYTES = 20 * 1024 * 1024;

export const HEARTBEAT_SECONDS = 15;
