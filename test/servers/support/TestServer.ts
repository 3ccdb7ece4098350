import type { Connection } from '@/lib/connections/Connection';

import type { TestLogin } from '../../../dev/testLogins';

/** A real server on a free loopback port, with its data in a temporary directory. */
export interface TestServer {
  /** What a user would enter in the connection form. */
  connection: Pick<Connection, 'kind' | 'endpoint' | 'container'> & TestLogin;
  /** Kills the server with SIGKILL, and keeps its port and data for `restart`. */
  kill(): Promise<void>;
  restart(): Promise<void>;
  /** Kills the server and deletes its data. */
  stop(): Promise<void>;
}
