import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, type ReactNode, startTransition, useState } from "react";
import { useTranslation } from "react-i18next";

import { LaterScreen, LaterScreensFetcher } from "./LaterScreen";
import { linking } from "./linking";
import { accountScreens, ScreenStack, Stack, tourScreens } from "./Stack";
import { Tabs, TodayAlone } from "./Tabs";
import { useStage } from "./useStage";
import { ConflictSheet } from "../components/sync/ConflictSheet";
import { LostTourNotice } from "../components/tours/LostTourNotice";
import { isWebPage } from "../device/build";
import { useNotificationTaps } from "../hooks/changes/useNotificationTaps";
import { useSharingUpkeep } from "../hooks/location/useSharingUpkeep";
import { useFeedback } from "../hooks/ui/useFeedback";
import { JoinScreen } from "../screens/JoinScreen";
import { WelcomeScreen } from "../screens/WelcomeScreen";
import { palettes } from "../theme/palettes";
import { useScheme } from "../theme/scheme";
import type { ScreenProps, StackRoutes } from "../types/navigation";

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.ground } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.ground } },
};

/** The practice is one of the later screens and shows others of them, so it is handed its stack. */
function Practice(props: ScreenProps<"Practice">): ReactElement {
  return (
    <LaterScreen {...props}>
      <ScreenStack>
        <Stack.Screen name="Tabs" component={TodayAlone} />
        {tourScreens}
      </ScreenStack>
    </LaterScreen>
  );
}

/** What a user is told of whichever screen is open. */
function Notices(): ReactElement {
  useNotificationTaps();
  return (
    <>
      <LostTourNotice />
      <ConflictSheet />
    </>
  );
}

/** Its children are mounted once the first screen is drawn. */
export function AppNavigation({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const stage = useStage(navigation);
  const [isReady, setReady] = useState(false);
  const feedback = useFeedback();
  const scheme = useScheme();
  useSharingUpkeep();
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEMES[scheme]}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={() => startTransition(() => setReady(true))}
      // A question belongs to the screen that asked it, which the browser's Back can leave.
      onStateChange={() => feedback.getState().question?.answer(false)}
    >
      <ScreenStack>
        {stage === "tours" && <Stack.Screen name="Tabs" component={Tabs} />}
        {stage === "tours" && tourScreens}
        {stage === "tours" && accountScreens}
        {stage === "tours" && <Stack.Screen name="Practice" component={Practice} />}
        <Stack.Group navigationKey={stage}>
          {stage === "signIn" && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
          {stage === "signIn" && <Stack.Screen name="Code" component={LaterScreen} />}
          {stage !== "signIn" && <Stack.Screen name="Profile" component={LaterScreen} />}
          <Stack.Screen name="Join" getComponent={() => JoinScreen} />
          {!isWebPage && <Stack.Screen name="Server" component={LaterScreen} />}
        </Stack.Group>
      </ScreenStack>
      {stage === "tours" && isReady && <Notices />}
      {isReady && <LaterScreensFetcher />}
      {isReady && children}
    </NavigationContainer>
  );
}
