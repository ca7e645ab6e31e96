#include "measurement_pipeline.h"

#include <utility>

namespace tunefelt {

MeasurementPipeline::MeasurementPipeline()
    : featureExtractor_(
          [this](std::span<const float> powers) { melodyTracker_.appendSpectrum(powers); }),
      sequencer_([this](const AnalysisSignals& signals) {
        featureExtractor_.appendSamples(signals.mono);
        bassMeter_.appendSamples(signals.bassMid, signals.bassSide);
      }) {}

Measurements MeasurementPipeline::finishMeasurement() {
  sequencer_.flushSignals();
  FrameFeatures features = featureExtractor_.finishExtraction();
  FrameSeries bassAmplitudes = bassMeter_.finishMeasurement(features.wideband.power.size());
  return {std::move(features), melodyTracker_.finishTracking(), std::move(bassAmplitudes)};
}

}  // namespace tunefelt
