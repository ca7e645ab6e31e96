// Compiles PFFFT from the include path, because CocoaPods accepts no source file outside the pod.
#include <pffft.c>  // NOLINT(bugprone-suspicious-include)
