import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { logError } from "../device/errorLog";

type Props = { children: ReactNode };

function CrashedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<NavHeader />}>
      <EmptyState picture="construct" title={t("common.crashed.title")} text={t("common.crashed.text")}>
        <Button size="large" kind="primary" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** One screen that fails must not take the itinerary with it. */
class ScreenErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: Error): void {
    logError("drawing a screen", error);
  }

  override render(): ReactNode {
    return this.state.failed ? (
      <CrashedScreen onRetry={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}

export const withErrorBoundary = ({ children }: Props): ReactElement => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
