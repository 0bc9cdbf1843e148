appId: app.draftside
name: Review a finished gameweek
---
- runFlow:
    file: support/jump-to-phase.yaml
    env:
      PHASE: final
- runFlow:
    file: support/connect-team.yaml
    env:
      TEAM_NAME: Net Six and Chill
- tapOn: Gameweek review
- assertVisible: .*Top scorer.*
- tapOn: Back
- assertVisible: Lineups
