import {
  NavigationContainer,
  NavigationIndependentTree,
  useNavigationContainerRef,
  useTheme,
} from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";

import { PracticeFrame, type Step } from "../components/practice/PracticeFrame";
import { SavedFilesProvider } from "../hooks/documents/useSavedFiles";
import { useSampleTour } from "../hooks/practice/useSampleTour";
import { StoreContext } from "../store/StoreContext";
import type { StackRoutes } from "../types/navigation";

type Props = { onReplay: () => void; onLeave: () => void; children: ReactNode };

/** The guide follows the user, who may tap the screens themselves in place of Next. */
const STEP_OF_SCREEN: Record<string, Step> = { Today: "pickup", Changes: "change", Viewer: "ticket" };

/** The real screens, in a navigator of their own, over the sample tour. */
export function PracticeTour({ onReplay, onLeave, children }: Props): ReactElement {
  const { store, fileStore, ticket } = useSampleTour();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const theme = useTheme();
  const [step, setStep] = useState<Step>("pickup");
  const { tourId, id: documentId } = ticket;
  const overToday = {
    pickup: [],
    change: [{ name: "Changes", params: { tourId } }],
    ticket: [{ name: "Viewer", params: { tourId, documentId } }],
  };
  const show = (next: Step) => navigation.resetRoot({ routes: [{ name: "Tabs" }, ...overToday[next]] });
  const follow = () => setStep(STEP_OF_SCREEN[navigation.getCurrentRoute()?.name ?? ""] ?? step);

  return (
    <PracticeFrame step={step} onStep={show} onReplay={onReplay} onLeave={onLeave}>
      <StoreContext value={store}>
        <SavedFilesProvider fileStore={fileStore}>
          <NavigationIndependentTree>
            <NavigationContainer
              ref={navigation}
              theme={theme}
              documentTitle={{ enabled: false }}
              onStateChange={follow}
            >
              {children}
            </NavigationContainer>
          </NavigationIndependentTree>
        </SavedFilesProvider>
      </StoreContext>
    </PracticeFrame>
  );
}
