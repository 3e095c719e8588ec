import type { ServerInfo } from "@lobbycall/domain/schemas/user";
import { useQuery } from "@tanstack/react-query";

import { useServerUrl } from "./useServerUrl";
import { useBackend } from "../app/useBackend";

/** What the operator has switched on. Undefined until the server has said. */
export function useServerInfo(): ServerInfo | undefined {
  const { server } = useBackend();
  return useQuery({ queryKey: ["server", useServerUrl()], queryFn: () => server.info() }).data;
}
