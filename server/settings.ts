import { z } from 'zod';

import { DEFAULT_PRICE_RANGE, type PriceRange } from '../domain/money';
import { type AddressLimits, DEFAULT_ADDRESS_LIMITS } from './http/address-limits';
import { formatIssues } from './parse-input';
import { numberTextSchema, positiveIntegerTextSchema } from './text-schemas';

export type Settings = {
  port: number;
  /** Undefined means every interface. */
  host: string | undefined;
  databasePath: string;
  tlsFiles: { certFile: string; keyFile: string } | undefined;
  trustedProxyCount: number;
  priceRange: PriceRange;
  addressLimits: AddressLimits;
};

type Environment = Record<string, string | undefined>;

const nonEmptyTextSchema = z.string().min(1, 'expected a non-empty value');

const databaseSchema = z.object({ DATABASE_PATH: nonEmptyTextSchema.default('gooivol.sqlite') });

const variablesSchema = databaseSchema.extend({
  PORT: numberTextSchema.pipe(z.int().min(0).max(65535)).default(3000),
  HOST: nonEmptyTextSchema.optional(),
  TLS_CERT_FILE: nonEmptyTextSchema.optional(),
  TLS_KEY_FILE: nonEmptyTextSchema.optional(),
  TRUST_PROXY: numberTextSchema.pipe(z.int().min(0)).default(0),
  PRICE_MIN_CENTS: positiveIntegerTextSchema.default(DEFAULT_PRICE_RANGE.priceMinCents),
  PRICE_MAX_CENTS: positiveIntegerTextSchema.default(DEFAULT_PRICE_RANGE.priceMaxCents),
  ADDRESS_READS_PER_MINUTE: positiveIntegerTextSchema.default(
    DEFAULT_ADDRESS_LIMITS.readsPerMinute,
  ),
  ADDRESS_WRITES_PER_MINUTE: positiveIntegerTextSchema.default(
    DEFAULT_ADDRESS_LIMITS.writesPerMinute,
  ),
});

function parseVariables<T>(schema: z.ZodType<T>, environment: Environment): T {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(formatIssues(result.error, 'environment'));
  return result.data;
}

function assertConsistent(variables: z.infer<typeof variablesSchema>): void {
  const { TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY, PRICE_MIN_CENTS, PRICE_MAX_CENTS } = variables;
  if (TLS_CERT_FILE && !TLS_KEY_FILE) throw new Error('TLS_KEY_FILE: required with TLS_CERT_FILE');
  if (TLS_KEY_FILE && !TLS_CERT_FILE) throw new Error('TLS_CERT_FILE: required with TLS_KEY_FILE');
  if (!TLS_CERT_FILE && TRUST_PROXY === 0) {
    throw new Error(
      'HTTPS is required: set TLS_CERT_FILE and TLS_KEY_FILE, ' +
        'or set TRUST_PROXY to the number of TLS-terminating proxies',
    );
  }
  if (PRICE_MIN_CENTS > PRICE_MAX_CENTS) {
    throw new Error(
      `PRICE_MIN_CENTS: ${PRICE_MIN_CENTS} exceeds PRICE_MAX_CENTS (${PRICE_MAX_CENTS})`,
    );
  }
}

export function parseDatabasePath(environment: Environment): string {
  return parseVariables(databaseSchema, environment).DATABASE_PATH;
}

/** Throws an error that names each invalid variable and the cause. */
export function parseSettings(environment: Environment): Settings {
  const variables = parseVariables(variablesSchema, environment);
  assertConsistent(variables);
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = variables;
  // A client that bypasses the proxy could forge its X-Forwarded-* headers.
  const defaultHost = variables.TRUST_PROXY > 0 ? '127.0.0.1' : undefined;
  return {
    port: variables.PORT,
    host: variables.HOST ?? defaultHost,
    databasePath: variables.DATABASE_PATH,
    tlsFiles: certFile && keyFile ? { certFile, keyFile } : undefined,
    trustedProxyCount: variables.TRUST_PROXY,
    priceRange: {
      priceMinCents: variables.PRICE_MIN_CENTS,
      priceMaxCents: variables.PRICE_MAX_CENTS,
    },
    addressLimits: {
      readsPerMinute: variables.ADDRESS_READS_PER_MINUTE,
      writesPerMinute: variables.ADDRESS_WRITES_PER_MINUTE,
    },
  };
}

/** Runs `operation`, and prefixes its error with the `variableNames` whose values it depends on. */
export async function applySetting<T>(
  variableNames: string,
  operation: () => T | Promise<T>,
): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw new Error(`${variableNames}: ${(error as Error).message}`, { cause: error });
  }
}
