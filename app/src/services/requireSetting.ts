/**
 * Returns `value`, or throws an error that names the variable. The caller passes both, because
 * Expo inlines only a literal `process.env.EXPO_PUBLIC_NAME` expression.
 */
export function requireSetting(name: `EXPO_PUBLIC_${string}`, value: string | undefined): string {
  const setting = value?.trim();
  if (!setting) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return setting;
}
