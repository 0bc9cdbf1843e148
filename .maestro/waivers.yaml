appId: app.draftside
name: Follow a waiver round from the countdown to the results
---
- runFlow:
    file: support/jump-to-phase.yaml
    env:
      PHASE: beforeWaivers
- runFlow:
    file: support/connect-team.yaml
    env:
      TEAM_NAME: Net Six and Chill
- tapOn: Waivers(, tab.*)?
- assertVisible: Waiver deadline.*You pick.*
- assertVisible: Suggested claims
- tapOn: Matchup(, tab.*)?
- runFlow:
    file: support/jump-to-phase.yaml
    env:
      PHASE: waiversProcessed
- tapOn: Waivers(, tab.*)?
- assertVisible: Processed .*
- scrollUntilVisible:
    element: In, .*
    centerElement: true
- tapOn: In, .*
- assertVisible: Projected points.*
