import { idInput } from "@lobbycall/domain/inputs/fields";
import * as z from "zod";

export const tourParams = z.object({ tourId: idInput });
export const recordParams = tourParams.extend({ id: idInput });
