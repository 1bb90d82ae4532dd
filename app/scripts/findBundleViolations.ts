export interface BundleSummary {
  sizeBytes: number;
  /** The `sources` of the bundle's source map, which start at the repository root. */
  sourcePaths: string[];
  fontNames: string[];
  /** False when another Metro process emptied NativeWind's cache during the export. */
  hasStyles: boolean;
}

const MAX_BUNDLE_SIZE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN =
  /^\/dev\/|\/node_modules\/(@waft\/dev-[^/]+|expo-dev-[^/]+|html-to-image|leaflet|react-dom|react-native-web|topojson-client|us-atlas|world-atlas)\//;
const ENTRY_SOURCE_PATH = '/app/index.ts';
const USED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
  'MaterialCommunityIcons',
];

export function findBundleViolations({
  sizeBytes,
  sourcePaths,
  fontNames,
  hasStyles,
}: BundleSummary): string[] {
  const violations = [
    ...sourcePaths
      .filter((path) => DEV_SOURCE_PATTERN.test(path))
      .map((path) => `${path} is development code.`),
    ...fontNames
      .filter((name) => !USED_FONT_NAMES.includes(name))
      .map((name) => `The font ${name} is not in USED_FONT_NAMES.`),
  ];
  // In another path format, DEV_SOURCE_PATTERN would silently match nothing.
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH))
    violations.push(`sourcePaths lacks ${ENTRY_SOURCE_PATH}.`);
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES)
    violations.push(`sizeBytes ${sizeBytes} exceeds ${MAX_BUNDLE_SIZE_BYTES}.`);
  if (!hasStyles) violations.push('The bundle has no NativeWind styles.');
  return violations;
}
