import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useNavigation } from "@react-navigation/native";

export function useOpenDocument(): (document: TourDocument, screen?: "Viewer" | "DocumentDetails") => void {
  const navigation = useNavigation();
  return ({ tourId, id }, screen = "Viewer") => navigation.navigate(screen, { tourId, documentId: id });
}
