import { applySnapshotTransform } from './page-styles';

it('adds the transform of a snapshot after its own styles', () => {
  const transform = { x: 10, y: 20, scale: 2, designSize: { width: 500, height: 400 } };
  expect(applySnapshotTransform('<head><style>p{}</style></head><body></body>', transform))
    .toMatch(/^<head><style>p\{\}<\/style><style>[^<]*translate\(10px,20px\) scale\(2\)[^<]*<\/style><\/head><body><\/body>$/);
});
