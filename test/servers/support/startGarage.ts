import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { CLOUD_LOGIN, GARAGE_RPC_SECRET } from '../../../dev/testLogins';
import { findProgram } from '../../support/findProgram';
import { createServerDirectory, findFreeAddress, startServerProcess } from './serverProcess';
import type { TestServer } from './TestServer';

const BUCKET_NAME = 'photos';

/** A one-node Garage cluster with one empty bucket. It has no version listing, and its region is `garage`. */
export async function startGarage(): Promise<TestServer> {
  const directory = await createServerDirectory('garage');
  const [address, rpcAddress] = await Promise.all([findFreeAddress(), findFreeAddress()]);
  const endpoint = `http://${address}`;
  const configPath = `${directory}/garage.toml`;
  await writeFile(configPath, formatConfig(directory, address, rpcAddress));

  const server = await startServerProcess({
    program: 'garage',
    args: ['--config', configPath, 'server'],
    directory,
    readyUrl: endpoint,
    setUp: () => createBucket(configPath),
  });
  return { ...server, connection: { kind: 'cloud', endpoint, container: BUCKET_NAME, ...CLOUD_LOGIN } };
}

async function createBucket(configPath: string) {
  async function runGarage(...args: string[]) {
    const { stdout } = await promisify(execFile)(findProgram('garage'), ['--config', configPath, ...args]);
    return stdout;
  }
  const [nodeId] = (await runGarage('node', 'id', '--quiet')).split('@');
  await runGarage('layout', 'assign', '--zone', 'test', '--capacity', '10G', nodeId);
  await runGarage('layout', 'apply', '--version', '1');
  await runGarage('key', 'import', '--yes', CLOUD_LOGIN.username, CLOUD_LOGIN.secret);
  await runGarage('bucket', 'create', BUCKET_NAME);
  await runGarage('bucket', 'allow', '--read', '--write', '--key', CLOUD_LOGIN.username, BUCKET_NAME);
}

function formatConfig(directory: string, address: string, rpcAddress: string) {
  return `
    metadata_dir = "${directory}/state"
    data_dir = "${directory}/data"
    db_engine = "sqlite"
    replication_factor = 1
    rpc_bind_addr = "${rpcAddress}"
    rpc_public_addr = "${rpcAddress}"
    rpc_secret = "${GARAGE_RPC_SECRET}"

    [s3_api]
    s3_region = "garage"
    api_bind_addr = "${address}"
  `;
}
