import { aCopy, aDocument, aMember, OWNER_ID, TOUR_ID } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";

import { DocumentDetailsScreen } from "./DocumentDetailsScreen";
import { renderScreens } from "../../testing/renderScreens";

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Reading = () => null;
const member = aMember({ role: "member" });

test.each([
  ["shows no Paywall to a member, who may edit no document", "member", false, false],
  ["is offered to an owner without Premium", "owner", false, true],
  ["is there for a member who has Premium", "member", true, true],
])("Read with AI %s", async (_, role, ai, isOffered) => {
  const document = aDocument({ uploadedBy: OWNER_ID });
  const { tour, members } = aCopy();
  renderScreens(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="DocumentDetails" component={DocumentDetailsScreen} />
      <Stack.Screen name="DocumentReading" component={Reading} />
    </Stack.Navigator>,
    {
      route: { name: "DocumentDetails", params: { tourId: TOUR_ID, documentId: document.id } },
      me: {
        user: { id: role === "owner" ? OWNER_ID : member.userId },
        entitlement: { plan: ai ? "premium" : "free", expiresAt: null, ai },
      },
      copies: [
        { ...aCopy({ members: [...members, member], documents: [document] }), tour: { ...tour, role } },
      ],
      now: () => Date.parse("2027-03-01T00:00Z"),
    },
  );
  await screen.findAllByText(document.fileName);
  expect(screen.queryByText("Read with AI") !== null).toBe(isOffered);
});
