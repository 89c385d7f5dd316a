// Column types that several schema files share.
import { customType, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType({ dataType: () => 'bytea' });

// Milliseconds, so that a value survives a round trip through a JavaScript Date.
export const timestamptz = () => timestamp({ withTimezone: true, precision: 3 });
