#include "analysis_builder.h"

#include <vector>

#include "curves/bass_curve.h"
#include "curves/intensity_scale.h"
#include "curves/loudness_overview.h"
#include "curves/main_curve.h"
#include "rhythm/beat_marker.h"
#include "rhythm/beat_tracker.h"
#include "scene/sound_classifier.h"
#include "transients/transient_detector.h"

namespace tunefelt {

HapticAnalysis buildAnalysis(const Measurements& measurements, std::int32_t durationMs) {
  const IntensityScale scale(measurements.wideband.power);
  const Rhythm rhythm = trackBeats(measurements);
  const std::vector<SoundClass> classes =
      classifyFrames(measurements, rhythm.pulseClarity, scale.getReferenceLevel());

  HapticAnalysis analysis;
  analysis.durationMs = durationMs;
  analysis.transients = markBeats(detectTransients(measurements, classes, scale), rhythm,
                                  measurements, classes, scale);
  analysis.bassCurve = buildBassCurve(measurements, classes, scale);
  analysis.mainCurve = buildMainCurve(measurements.melody, classes, scale);
  analysis.loudnessOverview = buildLoudnessOverview(measurements.wideband.power);
  return analysis;
}

}  // namespace tunefelt
