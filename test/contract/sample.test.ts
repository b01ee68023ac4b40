import { seedSample } from '../../scripts/sample/seedSample';
import { onBothForges } from './bothForges';

onBothForges((world) => {
  test('takes the sample data of `npm start`', async () => {
    const alice = await seedSample(world.forge);
    const count = async (query: string) =>
      (await alice.request('GET', `/repos/issues/search?${query}`)).total;

    expect(await count('type=issues&state=all')).toBe(45);
    expect(await count('type=pulls')).toBe(4);
    expect(await count('review_requested=true')).toBe(2);
    expect((await alice.get('/notifications/new')).new).toBeGreaterThan(0);
  });
});
