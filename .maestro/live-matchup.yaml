appId: app.draftside
name: Follow a live matchup
---
- runFlow:
    file: support/jump-to-phase.yaml
    env:
      PHASE: live
- runFlow:
    file: support/connect-team.yaml
    env:
      TEAM_NAME: Net Six and Chill
- assertVisible: .*left to play.*
- tapOn: League
- assertVisible: Projected standings
