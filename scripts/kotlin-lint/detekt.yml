# Differences from detekt's defaults.
complexity:
  # A state machine has one small function for each event.
  TooManyFunctions:
    thresholdInFiles: 25
    thresholdInClasses: 25
    thresholdInObjects: 25
    thresholdInInterfaces: 15
  LongParameterList:
    functionThreshold: 8
    constructorThreshold: 9
style:
  # Header offsets read best beside the field that they name.
  MagicNumber:
    active: false
  ReturnCount:
    max: 5
    excludeGuardClauses: true
