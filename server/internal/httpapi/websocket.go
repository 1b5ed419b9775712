package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"strconv"
	"time"

	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/realtime"
)

const socketAuthorizationTimeout = 10 * time.Second

func (h *Handler) acceptWebSocket(writer http.ResponseWriter, request *http.Request) {
	principal, err := h.authorizeWebSocket(request)
	if err != nil {
		writeError(writer, request, err)
		return
	}
	lookbackSeconds, err := strconv.ParseUint(cmp.Or(request.URL.Query().Get("lookbackSeconds"), "0"), 10, 16)
	if err != nil {
		writeError(writer, request, apperror.Invalid("invalid_request", "lookbackSeconds", "lookbackSeconds must be an integer from 0 to 65535"))
		return
	}
	h.Events.Accept(writer, request, principal.UserID, principal.SessionID, time.Duration(uint16(lookbackSeconds))*time.Second)
	// A revocation between the first check and Accept found no socket to close.
	if _, err := h.authorizeWebSocket(request); err != nil {
		h.Events.DisconnectSession(principal.UserID, principal.SessionID)
	}
}

func (h *Handler) authorizeWebSocket(request *http.Request) (auth.Principal, error) {
	// After the upgrade, the request's context ends with that one socket, which is not a revocation.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(request.Context()), socketAuthorizationTimeout)
	defer cancel()
	principal, err := h.Authenticator.Authenticate(ctx, realtime.ReadAccessToken(request))
	if err != nil {
		return principal, err
	}
	return principal, auth.Authorize(principal, auth.AccessActive)
}
