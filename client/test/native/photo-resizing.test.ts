import { resizePhoto } from '../../src/services/photo-resizing';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function setDecodedSize(width: number, height: number) {
  mockContext.renderAsync.mockResolvedValue({ ...mockImage, width, height });
}

beforeEach(() => {
  mockContext.resize.mockClear();
  mockImage.saveAsync.mockImplementation(async ({ format }) => ({
    uri: `file:///output.${format}`,
  }));
  setDecodedSize(4032, 3024);
});

it.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1200, []],
])('limits the long edge of a %i by %i photo', async (width, height, expectedCalls) => {
  setDecodedSize(width, height);

  await resizePhoto('file:///photo.jpg');

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('saves a HEIC photo as JPEG even when it needs no resizing', async () => {
  setDecodedSize(800, 600);

  expect(await resizePhoto('file:///photo.heic')).toBe('file:///output.jpeg');
});

it('converts the next photo after one that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('decoding failed'));

  const results = await Promise.allSettled([
    resizePhoto('file:///broken.jpg'),
    resizePhoto('file:///photo.jpg'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
