#!/usr/bin/env bash
# Tests the portable Kotlin code on this computer's JVM, against the real JNI bridge and C++ core.
# Needs kotlinc and a JDK on PATH, and JUnit 4 (set JUNIT_CLASSPATH unless it is Debian's junit4).
set -euo pipefail
cd "$(dirname "$0")/../.."

module_directory=libs/haptic-engine/android
build_directory=build/kotlin-tests
package_name=app.tunefelt.hapticengine.portable
junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar}
jdk_directory=$(java -XshowSettings:properties -version 2>&1 | sed -n 's/^ *java.home = //p')
jni_platform=$(uname -s | tr '[:upper:]' '[:lower:]')

cmake -S "$module_directory/src/main/cpp" -B "$build_directory" -G Ninja --log-level=WARNING \
  -DCMAKE_CXX_FLAGS="-I\"$jdk_directory/include\" -I\"$jdk_directory/include/$jni_platform\""
cmake --build "$build_directory"

kotlinc -Werror -classpath "$junit_classpath" -include-runtime -d "$build_directory/tests.jar" \
  "$module_directory/src/main/java/${package_name//.//}" "$module_directory/test"

test_classes=()
for test_file in "$module_directory"/test/*Test.kt; do
  test_classes+=("$package_name.$(basename "$test_file" .kt)")
done
java -Xcheck:jni --enable-native-access=ALL-UNNAMED -Djava.library.path="$build_directory" \
  -classpath "$build_directory/tests.jar:$junit_classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
