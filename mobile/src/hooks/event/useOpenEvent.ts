import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useNavigation } from "@react-navigation/native";

export function useOpenEvent(): (event: TourEvent) => void {
  const navigation = useNavigation();
  return ({ tourId, id }) => navigation.navigate("Event", { tourId, eventId: id });
}
