package faulttest_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// tcpProxy forwards a loopback port to a dependency, and can interrupt that link.
type tcpProxy struct {
	// url is the dependency's URL with the proxy's address.
	url string

	t             *testing.T
	targetAddress string
	mutex         sync.Mutex
	// linkContext ends when the link is interrupted.
	linkContext context.Context
	cancelLink  context.CancelFunc
}

func startProxy(t *testing.T, targetURL string) *tcpProxy {
	t.Helper()
	location, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	proxy := &tcpProxy{t: t, targetAddress: location.Host}
	location.Host = listener.Addr().String()
	proxy.url = location.String()
	proxy.restoreLink()
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(connection)
		}
	}()
	return proxy
}

// interruptLink drops the open connections, and each new one until restoreLink.
func (p *tcpProxy) interruptLink() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelLink()
}

func (p *tcpProxy) restoreLink() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.linkContext, p.cancelLink = context.WithCancel(p.t.Context())
}

func (p *tcpProxy) forwardConnection(downstream net.Conn) {
	defer downstream.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.linkContext)
	p.mutex.Unlock()
	defer cancel()
	upstream, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	copyUntilDone := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(contextWriter{ctx, destination}, source)
	}
	go copyUntilDone(upstream, downstream)
	go copyUntilDone(downstream, upstream)
	<-ctx.Done()
}

// contextWriter passes no byte after ctx has ended, so that an interruption applies at once.
type contextWriter struct {
	ctx         context.Context
	destination io.Writer
}

func (w contextWriter) Write(data []byte) (int, error) {
	if err := w.ctx.Err(); err != nil {
		return 0, err
	}
	return w.destination.Write(data)
}
