import { createTextSchema, moneyInputSchema, newPasswordSchema, usernameSchema } from '@bank/contract';
import { BASE_CURRENCY, USER_ROLES } from '@bank/domain';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as v from 'valibot';

/** Returns E.164, or "" for an invalid number. A number without a country code is read as one of `country`. */
function normalizePhone(text: string, country: string): string {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // Address books copy a number with invisible direction marks around it.
  const phone = parsePhoneNumberFromString(text.replace(/\p{Cf}/gu, ''), { defaultCountry, extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : '';
}

function createPhoneSchema(country: string) {
  return v.pipe(
    createTextSchema(1, 50),
    v.check(
      (text) => normalizePhone(text, country) !== '',
      ({ received }) => `Invalid phone number: Expected a number such as +49 171 3920012 but received ${received}`,
    ),
    v.transform((text) => normalizePhone(text, country)),
  );
}

/** `country` is that of the user's business. */
export function createUserSchemas(country: string) {
  const editableEntries = {
    displayName: createTextSchema(1, 100),
    phone: createPhoneSchema(country),
    roles: v.pipe(
      v.array(v.picklist(USER_ROLES)),
      v.transform((roles) => USER_ROLES.filter((role) => roles.includes(role))),
    ),
    approvalLimit: v.pipe(
      v.object({ ...moneyInputSchema.entries, currency: v.literal(BASE_CURRENCY) }),
      v.transform(({ minorUnits }) => minorUnits),
    ),
  };
  return {
    changesSchema: v.pipe(
      v.partial(v.object(editableEntries)),
      v.check(
        (changes) => Object.values<unknown>(changes).some((value) => value !== undefined),
        `Invalid changes: Expected at least one of ${Object.keys(editableEntries).join(', ')}`,
      ),
    ),
    newUserSchema: v.object({
      ...editableEntries,
      username: v.pipe(
        usernameSchema,
        v.regex(
          /^[a-z0-9._@+-]+$/,
          ({ received }) => `Invalid username: Expected only a-z, 0-9 and . _ @ + - but received ${received}`,
        ),
      ),
      password: v.optional(newPasswordSchema),
    }),
  };
}
