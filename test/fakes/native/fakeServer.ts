interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  chunks?: string[];
}

function createInitialState() {
  return {
    requests: [] as Record<string, unknown>[],
    respond: async (): Promise<FakeResponse> => ({ status: 200 }),
  };
}

/** Records and answers the requests of the HTTP doubles, which open no socket. */
export const fakeServer = createInitialState();

export function resetFakeServer() {
  Object.assign(fakeServer, createInitialState());
}
