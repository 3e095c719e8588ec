import { Refusal } from "@lobbycall/domain/refusal";
import { useNavigation } from "@react-navigation/native";

/** Runs something that makes one more tour of mine active. At the limit it opens the paywall, and still fails. */
export function useTourSlot(): <T>(work: Promise<T>) => Promise<T> {
  const navigation = useNavigation();
  return (work) =>
    work.catch((error: unknown) => {
      if (error instanceof Refusal && error.code === "tour_limit")
        navigation.navigate("Paywall", { reason: "tours" });
      throw error;
    });
}
