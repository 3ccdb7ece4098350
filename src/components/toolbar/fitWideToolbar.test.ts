import { fitWideToolbar } from './fitWideToolbar';

describe('fitWideToolbar', () => {
  it.each([
    [1200, { hasFullTitle: true, hasLabels: true, hasPaneActions: true }],
    [835, { hasFullTitle: false, hasLabels: true, hasPaneActions: true }],
    [700, { hasFullTitle: false, hasLabels: false, hasPaneActions: true }],
    [520, { hasFullTitle: false, hasLabels: false, hasPaneActions: false }],
  ])('fits barWidth=%i as %j', (barWidth, expectedFit) => {
    expect(fitWideToolbar(barWidth)).toEqual(expectedFit);
  });
});
