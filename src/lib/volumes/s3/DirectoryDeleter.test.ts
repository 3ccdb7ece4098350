import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { createFakeBucket } from '../../../../test/fakes/http/fakeRemotes';
import { readTextTree } from '../../../../test/support/volumes';

it('keeps the latest version current when the delete of an older one fails', async () => {
  const { provider, interceptRequests } = await createFakeBucket({ '/x/a': 'old' }, { isVersioned: true });
  await writeFileTree(provider, { '/x/a': 'new' });
  const [, olderVersion] = await provider.list('/x');
  interceptRequests(({ method, url }) =>
    method === 'DELETE' && new URL(url).searchParams.get('versionId') === olderVersion.remoteId
      ? new Response(null, { status: 403 })
      : undefined,
  );

  await expect(provider.deleteRecursively({ path: '/x' })).rejects.toMatchObject({ code: 'accessDenied' });

  expect(await readTextTree(provider)).toEqual({ '/x/a': 'new' });
});
