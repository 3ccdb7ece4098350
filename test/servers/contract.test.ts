import { describeProviderContract } from '../contract/describeProviderContract';
import { SERVER_KINDS } from './support/serverKinds';
import { createServerVolume, setUpServer } from './support/serverVolumes';

describe.each(SERVER_KINDS)('$name', ({ name, startServer, declaration }) => {
  const server = setUpServer(startServer);

  describeProviderContract(name, () => createServerVolume(server), declaration);
});
