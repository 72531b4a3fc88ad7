import { hide as hideSplashScreen } from "expo-splash-screen"
import { Component, type ReactNode } from "react"

import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { i18n } from "@/i18n"

interface ErrorBoundaryProps {
  onError(error: unknown): void
  children: ReactNode
}

/** After a rendering error it offers to mount `children` again, which starts them at Home. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  componentDidCatch(error: unknown): void {
    hideSplashScreen()
    this.props.onError(error)
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <Screen>
        <ErrorState
          title={i18n.t("common.crashTitle")}
          message={i18n.t("common.crashMessage")}
          retryLabel={i18n.t("common.backToNotes")}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    )
  }
}
