import type { CreateBackend } from "../../mobile/api/backend";
import { SIGN_IN_CODE } from "../memoryBackend/accounts";
import { createMemoryServer } from "../memoryBackend/memoryBackend";

console.info(`The in-memory backend is on. Its sign-in code is ${SIGN_IN_CODE}, and a restart empties it.`);

export const createBackend: CreateBackend = createMemoryServer(() => Date.now());
