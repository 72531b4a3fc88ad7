import type { ConfigContext, ExpoConfig } from "expo/config"

/** Sentry's plugin uploads source maps in a release build, which fails without a Sentry project. */
export default function configureApp({ config }: ConfigContext): Partial<ExpoConfig> {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return config
  return { ...config, plugins: [...(config.plugins ?? []), "@sentry/react-native/expo"] }
}
